import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { clearTrash } from '@/components/clearTrash';
import { Label } from '@/components/Label';
import { showError } from '@/components/overlay/Toast';
import { useTree } from '@/components/useTree';
import { countOf, formatSize } from '@/domain/format';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { getLibrary } from '@/services/library';
import { measureWorkingFiles } from '@/services/storageUsed';

import { Group, Row } from './rows';

function Amount({ bytes }: { bytes: number | null }): ReactElement {
  return <Label variant="row">{bytes === null ? 'Counting…' : formatSize(bytes)}</Label>;
}

export function StorageGroup(): ReactElement {
  const tree = useTree();
  const [documents, trash] = [tree.node(ROOT_ID), tree.node(TRASH_ID)];
  const isFocused = useIsFocused();
  const [workingBytes, setWorkingBytes] = useState<number | null>(null);
  const [clearings, setClearings] = useState(0);

  // Counted again on the way back from the signatures, and once the files of Trash have gone.
  useEffect(() => {
    if (!isFocused) return;
    const counting = new AbortController();
    measureWorkingFiles(getLibrary().files, counting.signal).then(
      (bytes) => counting.signal.aborted || setWorkingBytes(bytes),
      showError,
    );
    return () => counting.abort();
  }, [isFocused, clearings]);

  return (
    <Group title="Storage">
      <Row icon="harddisk" tone="slate" title="Storage used" detail="On this device">
        <Amount
          bytes={workingBytes === null ? null : documents.totalBytes + trash.totalBytes + workingBytes}
        />
      </Row>
      <Row
        icon="file-document-multiple-outline"
        tone="indigo"
        title="Documents"
        detail={countOf(documents.totalDocuments, 'document')}
      >
        <Amount bytes={documents.totalBytes} />
      </Row>
      <Row
        icon="layers-outline"
        tone="teal"
        title="Editing data"
        detail="Signatures, and the copies that keep annotations editable"
      >
        <Amount bytes={workingBytes} />
      </Row>
      <Row
        icon="trash-can-outline"
        tone="red"
        title="Trash"
        detail={countOf(trash.totalDocuments, 'document')}
      >
        <Button
          label="Clear trash"
          variant="secondary"
          disabled={trash.totalDocuments === 0 && trash.childIds.length === 0}
          onPress={() => void clearTrash().then(() => setClearings((count) => count + 1))}
        />
        <Amount bytes={trash.totalBytes} />
      </Row>
    </Group>
  );
}
