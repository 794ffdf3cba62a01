import { router } from 'expo-router';

import { MessageScreen } from '../../ui/MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      title="This page doesn’t exist"
      message="The link that brought you here isn’t one this app knows."
      actionLabel="Check a link"
      onAction={() => router.dismissTo('/')}
    />
  );
}
