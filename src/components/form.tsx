import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm, type Control, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useHeldBrowserBack } from '@/platform/browser-back';
import { flushTyping, saveAfterPause } from '@/store/typing';

import { DateField } from './date-field';
import { reportOverLimit } from './actions';
import { confirm } from './dialog';
import { Field, type FieldProps } from './field';

type Texts = Record<string, string>;
type FormSchema = z.ZodObject<Record<string, z.ZodType<unknown, string>>>;

export interface Form<Name extends string> {
  control: Control<Texts>;
  onEdit?: (name: Name) => void;
  /** Each field's label, for a question that names the field. */
  labels?: Map<string, string>;
}

type NameIn<Schema extends FormSchema> = keyof Schema['shape'] & string;
type TextsOf<Schema extends FormSchema> = Record<NameIn<Schema>, string>;

function useTexts(schema: FormSchema, initial: Texts): UseFormReturn<Texts> {
  const resolver = zodResolver(schema, undefined, { raw: true }) as Resolver<Texts>;
  return useForm<Texts>({ resolver, defaultValues: initial, mode: 'onChange' });
}

function confirmDiscard(message: string): Promise<boolean> {
  return confirm({ title: 'Discard what you typed?', message, action: 'Discard', cancel: 'Keep editing' });
}

export interface CreateForm<Schema extends FormSchema> extends Form<NameIn<Schema>> {
  save(): void;
  /** Closes, after a question if anything was typed. */
  cancel(): void;
}

/** A form that creates a record when Save is pressed. */
export function useCreateForm<Schema extends FormSchema>(
  schema: Schema,
  initial: TextsOf<Schema>,
  create: (values: z.output<Schema>) => void,
  onClose: () => void,
): CreateForm<Schema> {
  const { control, getValues, handleSubmit } = useTexts(schema, initial);
  const created = useRef(false);
  const isTyped = (): boolean =>
    Object.entries<string>(initial).some(([name, text]) => getValues(name) !== text);
  useHeldBrowserBack(isTyped);
  return {
    control,
    save: () =>
      void handleSubmit((texts) => {
        // Validation is asynchronous, so a double tap gets here twice.
        if (created.current) return;
        created.current = true;
        create(schema.parse(texts));
        onClose();
      })().catch(reportOverLimit),
    cancel: async () => {
      if (!isTyped() || (await confirmDiscard('It has not been saved.'))) onClose();
    },
  };
}

/** Something typed that cannot be saved. `field` is the label that the user sees. */
export interface Fault {
  field: string;
  message: string;
}

interface AutosaveOptions {
  /** Takes back the form's edits, in place of saving the values that it opened with. */
  discard?: () => void;
}

export interface AutosaveForm<Schema extends FormSchema> extends Form<NameIn<Schema>> {
  texts(): TextsOf<Schema>;
  /** Fills fields as if they were typed. */
  fill(texts: Partial<TextsOf<Schema>>): void;
  /** Shows values that are saved by other means. */
  show(texts: TextsOf<Schema>): void;
  /**
   * Saves and leaves. If a field cannot be saved, or there is a `fault` from outside the schema, the user
   * chooses between mending it and leaving with every value as the form opened.
   */
  finish(leave: () => void, fault?: Fault): void;
}

/** A form that saves each valid field by itself, on commit and after a pause in typing. */
export function useAutosaveForm<Schema extends FormSchema>(
  schema: Schema,
  initial: TextsOf<Schema>,
  save: (changed: Partial<z.output<Schema>>) => void,
  { discard }: AutosaveOptions = {},
): AutosaveForm<Schema> {
  const { control, getValues, setValue, reset } = useTexts(schema, initial);
  const opened = useRef<Texts>(initial);
  const saved = useRef<Texts>({ ...initial });
  const [labels] = useState(() => new Map<string, string>());
  useEffect(() => flushTyping, []);

  const saveChanged = (): void => {
    const changed: Record<string, unknown> = {};
    for (const [name, rule] of Object.entries(schema.shape)) {
      const typed = getValues(name);
      // Deleting "14A" key by key passes "1", which must not be what stays.
      const text =
        typed.trim() === '' && !rule.safeParse(typed).success ? (opened.current[name] ?? '') : typed;
      const result = rule.safeParse(text);
      if (!result.success || text === saved.current[name]) continue;
      saved.current[name] = text;
      changed[name] = result.data;
    }
    if (Object.keys(changed).length > 0) save(changed as Partial<z.output<Schema>>);
  };
  const onEdit = (): void => saveAfterPause(control, saveChanged);

  const firstFault = (): Fault | undefined => {
    const issue = schema.safeParse(getValues()).error?.issues[0];
    return issue && { field: labels.get(String(issue.path[0])) ?? 'One field', message: issue.message };
  };
  useHeldBrowserBack(() => firstFault() !== undefined);
  const putBack = (): void => {
    reset(opened.current);
    if (!discard) return saveChanged();
    saved.current = { ...opened.current };
    discard();
  };

  return {
    control,
    labels,
    onEdit,
    texts: () => getValues() as TextsOf<Schema>,
    fill: (texts) => {
      for (const [name, text] of Object.entries(texts))
        setValue(name, text as string, { shouldValidate: true });
      onEdit();
    },
    show: (texts) => {
      saved.current = { ...texts };
      reset(texts);
    },
    finish: async (leave, outsideFault) => {
      flushTyping();
      const fault = firstFault() ?? outsideFault;
      if (fault) {
        const reason = fault.message.replace(/\.?$/, '.');
        if (!(await confirmDiscard(`${fault.field} can’t be saved. ${reason}`))) return;
        putBack();
      }
      leave();
    },
  };
}

interface FormFieldProps<Name extends string> extends Omit<
  FieldProps,
  'value' | 'error' | 'onChangeText' | 'kind'
> {
  form: Form<Name>;
  name: NoInfer<Name>;
  kind?: FieldProps['kind'] | 'date';
  /** An error that the form's schema cannot know of. */
  fault?: string;
  onEdit?: () => void;
}

export function FormField<Name extends string>({
  form,
  name,
  kind,
  fault,
  onEdit,
  ...rest
}: FormFieldProps<Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: name as string });
  useEffect(() => void form.labels?.set(name, rest.label), [form.labels, name, rest.label]);
  const props = {
    ...rest,
    value: field.value,
    error: fieldState.error?.message ?? fault,
    onChangeText: (text: string): void => {
      field.onChange(text);
      form.onEdit?.(name);
      onEdit?.();
    },
  };
  return kind === 'date' ? <DateField {...props} /> : <Field {...props} kind={kind} />;
}
