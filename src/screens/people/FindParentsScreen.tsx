import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { limits } from '../../api/generated/limits';
import { usePeopleSearchQuery } from '../../api/people';
import { MessageView } from '../../components/common/MessageView';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { FollowableList } from '../../components/people/FollowableList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles/tokens';

export function FindParentsScreen(): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen title="Find parents">
      <View style={styles.search}>
        <SearchField
          placeholder="Search by name"
          autoFocus
          maxLength={limits.searchText.maxLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      {searchText === '' ? (
        <ScrollView keyboardDismissMode="on-drag">
          <MessageView
            icon="account-search-outline"
            message="Met someone at the park? Search for the name they use on Pramble."
          />
        </ScrollView>
      ) : (
        <SearchResults searchText={searchText} onClear={() => setText('')} />
      )}
    </Screen>
  );
}

function SearchResults({ searchText, onClear }: { searchText: string; onClear(): void }) {
  const query = usePeopleSearchQuery(searchText);
  return (
    <FollowableList
      query={query}
      emptyView={
        <MessageView
          icon="account-question-outline"
          message={`Nobody matches “${searchText}”.`}
          action={{ label: 'Try another name', onPress: onClear }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
