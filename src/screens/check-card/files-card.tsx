import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Chevron, Row } from '@/components/row';
import { readFolder, readListing, type ListingResult } from '@/domain/cards/card-listing';
import { counted } from '@/domain/records/wording';
import { pickFolder } from '@/platform/folder';

const UNREADABLE = { refusal: 'Couldn’t list that folder. Choose it again, or paste a list of its files.' };

/** Where the list comes from: the field or a folder, whichever was used last. */
export function FilesCard({
  onListing,
}: {
  onListing: (listing: ListingResult | undefined) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const [folder, setFolder] = useState<string>();

  const type = (typed: string): void => {
    setText(typed);
    setFolder(undefined);
    onListing(typed.trim() === '' ? undefined : readListing(typed));
  };

  const choose = async (): Promise<void> => {
    const earlier = folder;
    setFolder('Reading the folder…');
    try {
      const files = await pickFolder();
      setFolder(files ? counted(files.length, 'file') : earlier);
      if (!files) return;
      setText('');
      onListing(readFolder(files));
    } catch {
      setFolder(undefined);
      onListing(UNREADABLE);
    }
  };

  return (
    <Card>
      <Field
        stacked
        label="Files on the card"
        kind="list"
        placeholder="Paste the list"
        value={text}
        onChangeText={type}
      />
      <Row
        title="Choose the card’s folder"
        detail={folder}
        icon="folder-outline"
        end={<Chevron />}
        onPress={choose}
      />
    </Card>
  );
}
