import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JOURNAL_PAGE_SIZE, observeJournalList } from '../../database/journal-entries';
import { useLastDefined } from '../../hooks/use-last-defined';
import { useFocusedQuery } from '../../hooks/use-query';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { ListScreen } from '../../ui/screen';
import { JournalListRow } from './journal-list-row';
import { SearchField } from './search-field';

export function JournalListScreen({ navigation }: ScreenProps<'JournalList'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(JOURNAL_PAGE_SIZE);
  const items = useLastDefined(useFocusedQuery(observeJournalList, searchText, limit));
  useScreenTitle(t('journal.title'));

  function changeSearchText(text: string): void {
    setSearchText(text.trim());
    setLimit(JOURNAL_PAGE_SIZE);
  }

  if (!items) {
    return <LoadingState />;
  }
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon={BookOpen}
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
      >
        <Button
          label={t('journal.goToToday')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={Search}
        title={t('journal.noMatchTitle')}
        message={t('journal.noMatchMessage')}
      />
    );
  return (
    <>
      <SearchField label={t('journal.search')} onChangeText={changeSearchText} />
      <ListScreen
        data={items}
        keyExtractor={(item) => item.date}
        renderItem={({ item }) => <JournalListRow {...item} />}
        onEndReached={() => setLimit(items.length + JOURNAL_PAGE_SIZE)}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}
