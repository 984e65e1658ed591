// What the slate's rows and Find's both show and say about a take's files.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATING_NAMES, takeName } from '@/domain/records/wording';
import type { ProjectIndex } from '@/domain/slate/project-index';
import { labelsOf, type Take } from '@/domain/slate/takes';
import { space } from '@/theme/metrics';

import { NOT_SAVED } from './badge';
import { FileLabel } from './file-label';
import { Text } from './text';

export interface MarkedTake {
  take: Take;
  /** Each clip's camera and card where its label needs them, parted by NUL. As text, it redraws a row only when it differs. */
  origins: string;
  sharesFile: boolean;
  unsaved: boolean;
}

interface ShownFile {
  id: string;
  label: string;
  /** Its camera and card, and its rating if that is not the take's. */
  remark: string;
}

export function filesOf({ take, origins }: MarkedTake): ShownFile[] {
  const from = origins.split('\0');
  return take.clips.map(({ id, fileLabel: label, rating }, at) => {
    const remarks = [from[at], rating !== take.rating && RATING_NAMES[rating], !label && 'no file'];
    return { id, label, remark: remarks.filter(Boolean).join(', ') };
  });
}

export function Files({ files, width }: { files: readonly ShownFile[]; width?: number }): ReactElement {
  return (
    <View style={{ width }}>
      {files.map(({ id, label, remark }) => (
        <View key={id} style={[styles.file, width === undefined ? styles.wrapping : styles.atEnd]}>
          {remark !== '' && (
            <Text kind="badge" ink="secondary">
              {remark}
            </Text>
          )}
          {label !== '' && <FileLabel label={label} />}
        </View>
      ))}
    </View>
  );
}

/** A row's accessible name. */
export function spokenRow(marked: MarkedTake): string {
  const { take, sharesFile, unsaved } = marked;
  const parts = [
    [takeName(take), take.rating.toUpperCase(), ...labelsOf(take)].join(' '),
    ...filesOf(marked).map(({ remark }) => remark),
    take.isDuplicate && 'dup',
    sharesFile && 'same file',
    unsaved && NOT_SAVED,
    take.notes,
  ];
  return parts.filter(Boolean).join(', ');
}

export function marksOf(take: Take, index: ProjectIndex, unsaved: ReadonlySet<string>): MarkedTake {
  return {
    take,
    origins: take.clips.map((clip) => index.originOf(clip)).join('\0'),
    sharesFile: take.clips.some((clip) => index.sharesFile(clip)),
    unsaved: take.clips.some(({ id }) => unsaved.has(id)),
  };
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  wrapping: { flexWrap: 'wrap' },
  atEnd: { justifyContent: 'flex-end' },
});
