import type { ErrorBoundaryProps } from 'expo-router';

import { MessageScreen } from '../../ui/MessageScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <MessageScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Your checks and codes are still saved."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
