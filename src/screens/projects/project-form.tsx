import type { ReactElement } from 'react';

import { addProject, editProject } from '@/commands/projects';
import { Card } from '@/components/card';
import { FormField, useAutosaveForm, useCreateForm, type Form } from '@/components/form';
import { Panel } from '@/components/panel';
import { projectForm } from '@/domain/records/forms';
import type { ProjectDetails } from '@/domain/records/projects';
import type { Project } from '@/domain/records/schemas';
import { logbook } from '@/store/launch';

interface FieldsProps {
  form: Form<keyof ProjectDetails>;
  onSubmit: () => void;
}

function ProjectFields({ form, onSubmit }: FieldsProps): ReactElement {
  return (
    <Card>
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder="Required"
        autoFocus
        onSubmitEditing={onSubmit}
      />
      <FormField form={form} name="productionTitle" label="Production title" />
      <FormField form={form} name="director" label="Director" />
      <FormField form={form} name="defaultCamera" label="Default camera" kind="code" />
    </Card>
  );
}

function textsOf(project?: Project): ProjectDetails {
  return {
    name: project?.name ?? '',
    productionTitle: project?.productionTitle ?? '',
    director: project?.director ?? '',
    defaultCamera: project?.defaultCamera ?? '',
  };
}

export function NewProjectPanel({ onClose }: { onClose: () => void }): ReactElement {
  const form = useCreateForm(projectForm, textsOf(), (details) => addProject(logbook(), details), onClose);
  return (
    <Panel title="New project" onClose={form.cancel} onSave={form.save}>
      <ProjectFields form={form} onSubmit={form.save} />
    </Panel>
  );
}

export function EditProjectPanel({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const form = useAutosaveForm(projectForm, textsOf(project), (edit) =>
    editProject(logbook(), project.id, edit),
  );
  const done = (): void => form.finish(onClose);
  return (
    <Panel title="Edit project" recordId={project.id} onClose={done}>
      <ProjectFields form={form} onSubmit={done} />
    </Panel>
  );
}
