import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useSearchScopes} from '../../hooks/usePointSearch';
import {spacing} from '../../styles/theme';
import {
  OWNER_SCOPE_LABEL,
  OWNER_SCOPE_OPTIONS,
  TEXT_SCOPE_LABEL,
  TEXT_SCOPE_OPTIONS,
} from './scopeOptions';

export function SearchScopeControls() {
  const [scopes, setScopes] = useSearchScopes();
  return (
    <View style={styles.controls}>
      <SegmentedControl
        accessibilityLabel={TEXT_SCOPE_LABEL}
        options={TEXT_SCOPE_OPTIONS}
        value={scopes.textScope}
        onChange={textScope => setScopes({textScope})}
      />
      <SegmentedControl
        accessibilityLabel={OWNER_SCOPE_LABEL}
        options={OWNER_SCOPE_OPTIONS}
        value={scopes.ownerScope}
        onChange={ownerScope => setScopes({ownerScope})}
      />
    </View>
  );
}

const styles = StyleSheet.create({controls: {gap: spacing.sm}});
