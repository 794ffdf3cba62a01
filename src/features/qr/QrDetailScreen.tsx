import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { MessageScreen } from '../../ui/MessageScreen';
import { navigateBack } from '../../ui/navigation';
import { useQrStore } from '../stores';
import { QrDetail } from './detail/QrDetail';
import type { QrCode } from './qrCode';

export function QrDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QrDetailLoader key={id} id={id} />;
}

/** Reads the record itself, because the list holds only the pages loaded so far. */
function QrDetailLoader({ id }: { id: string }) {
  const getCode = useQrStore((state) => state.getCode);
  const [code, setCode] = useState<QrCode | null | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (code === 'loading') getCode(id).then(setCode, () => setCode('failed'));
  }, [code, getCode, id]);

  if (code === 'loading') return null;
  if (code === 'failed') {
    return (
      <MessageScreen
        title="Couldn’t open this code"
        message="Nothing has been deleted."
        actionLabel="Retry"
        onAction={() => setCode('loading')}
      />
    );
  }
  if (code === null) {
    return (
      <MessageScreen
        title="This code was deleted"
        message="Make it again on the QR tab."
        actionLabel="Go back"
        onAction={navigateBack}
      />
    );
  }
  return <QrDetail code={code} onChange={setCode} />;
}
