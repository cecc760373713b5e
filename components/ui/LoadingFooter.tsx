import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from './Spinner';

/** Ends a paged list that has a further page. */
export function LoadingFooter(): ReactElement {
  return (
    <View className="items-center py-4">
      <Spinner />
    </View>
  );
}
