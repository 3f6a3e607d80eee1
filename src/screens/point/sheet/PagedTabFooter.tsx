import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {spacing} from '../../../styles/theme';

interface PagedTabFooterProps {
  query: UseInfiniteQueryResult;
  nextPageLabel: string;
}

/** Ends a tab's list with its query's error and the button that loads the next page. */
export function PagedTabFooter({query, nextPageLabel}: PagedTabFooterProps) {
  return (
    <View style={styles.footer}>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {query.hasNextPage && (
        <Button
          label={nextPageLabel}
          variant="outline"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.md, paddingTop: spacing.lg},
});
