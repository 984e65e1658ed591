import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ink } from '@/theme/colors';
import { useIsLargeText } from '@/theme/layout';
import { radius, space, TARGET } from '@/theme/metrics';

import { FileLabel } from './file-label';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface RowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  value?: string;
  /** A value that is a file label, set in the monospaced face. */
  file?: string;
  ink?: Ink;
  icon?: IconName;
  iconInk?: Ink;
  /** Drawn at the end of the row, inside its target. */
  end?: ReactNode;
  /** A second control, beside the row's own. */
  beside?: ReactNode;
  /** The same in words. With large text it goes under the row, which would otherwise have no room. */
  action?: FlatButtonProps;
}

/** Without `onPress` it is plain text. */
export function Row({
  title,
  detail,
  value,
  file,
  ink = 'text',
  icon,
  iconInk = ink,
  end,
  beside,
  action,
  ...press
}: RowProps): ReactElement {
  const stacked = useIsLargeText() && action !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} ink={iconInk} />}
      <View style={styles.lanes}>
        <View style={styles.words}>
          <Text kind="label" ink={ink}>
            {title}
          </Text>
          {detail ? (
            <Text kind="detail" ink="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? <Text kind="tag">{value}</Text> : null}
        {file ? <FileLabel kind="monoField" label={file} /> : null}
      </View>
      {end}
    </>
  );
  return (
    <View style={stacked ? undefined : styles.pair}>
      {press.onPress ? (
        <Tappable
          aria-label={[title, detail, value, file].filter(Boolean).join(', ')}
          {...press}
          style={[styles.row, !stacked && styles.fill]}>
          {content}
        </Tappable>
      ) : (
        <View testID={press.testID} style={[styles.row, !stacked && styles.fill]}>
          {content}
        </View>
      )}
      {beside}
      {action && <FlatButton {...action} />}
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" ink="secondary" />;
}

interface OptionRowProps extends Omit<RowProps, 'icon'> {
  chosen: boolean;
}

/** One of several rows to choose from. */
export function OptionRow({ chosen, ...row }: OptionRowProps): ReactElement {
  const icon = chosen ? 'radiobox-marked' : 'radiobox-blank';
  return <Row role="radio" aria-checked={chosen} icon={icon} ink={chosen ? 'action' : 'text'} {...row} />;
}

interface FlatButtonProps {
  name: string;
  /** Shown in place of the name. */
  words?: string;
  icon?: IconName;
  ink?: Ink;
  onPress: () => void;
  pressedStyle?: TappableProps['pressedStyle'];
}

export function FlatButton({
  name,
  words = name,
  icon,
  ink = 'action',
  ...press
}: FlatButtonProps): ReactElement {
  return (
    <Tappable aria-label={name} {...press} style={styles.flat}>
      {icon && <Icon name={icon} size={words ? 'small' : 'medium'} ink={ink} />}
      {words ? (
        <Text kind="label" ink={ink} centred={!icon}>
          {words}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  lanes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  words: { maxWidth: '100%' },
  flat: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
  },
});
