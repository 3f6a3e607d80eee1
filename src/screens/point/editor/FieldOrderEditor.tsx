import {Pressable, StyleSheet} from 'react-native';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Screen, useContentPadding} from '../../../components/Screen';
import {TabHeader} from '../../../components/ScreenHeader';
import {useBackButton} from '../../../hooks/useBackButton';
import {spacing} from '../../../styles/theme';
import type {FieldDefinition} from '../../../utils/pointForm';

interface FieldOrderRowProps {
  label: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: number): void;
}

function FieldOrderRow({label, isFirst, isLast, onMove}: FieldOrderRowProps) {
  const startDrag = useReorderableDrag();
  return (
    <Card style={styles.row}>
      <Pressable aria-hidden onPressIn={startDrag} style={styles.handle}>
        <Icon name="drag-indicator" color="textSecondary" />
      </Pressable>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        icon="arrow-upward"
        accessibilityLabel={`Move ${label} up`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        accessibilityLabel={`Move ${label} down`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

interface FieldOrderEditorProps {
  fields: FieldDefinition[];
  onChange(fields: FieldDefinition[]): void;
  onDone(): void;
}

export function FieldOrderEditor({
  fields,
  onChange,
  onDone,
}: FieldOrderEditorProps) {
  const padding = useContentPadding();
  useBackButton(true, onDone);
  return (
    <Screen
      header={
        <TabHeader
          title="Reorder items"
          action={<Button label="Done" shape="pill" onPress={onDone} />}
        />
      }>
      <ReorderableList
        data={fields}
        keyExtractor={field => field.id}
        contentContainerStyle={padding}
        onReorder={({from, to}) => onChange(reorderItems(fields, from, to))}
        renderItem={({item, index}) => (
          <FieldOrderRow
            label={item.label}
            isFirst={index === 0}
            isLast={index === fields.length - 1}
            onMove={offset =>
              onChange(reorderItems(fields, index, index + offset))
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.xs,
    marginBottom: spacing.sm,
  },
  handle: {padding: spacing.md},
  label: {flex: 1},
});
