import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../helpers/errorMessages';
import { joinDetails } from '../../helpers/text';
import { SPACE } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Card } from '../layout/Card';
import { Column } from '../layout/Stack';

/** A card that says what belongs here. action holds the props of the Button for the next step. */
export function EmptyState({ icon, color, title, message, action, children }) {
  return (
    <Card>
      <Column gap="sm" align="center" style={styles.message}>
        <IconTile icon={icon} color={color} size={72} isRound />
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action ? <Button {...action} /> : null}
      {children}
    </Card>
  );
}

/** filterLabels names the active filters. */
export function NoMatchState({ title, filterLabels, onClear }) {
  return (
    <EmptyState
      icon="filter-remove-outline"
      color="textMuted"
      title={title}
      message={joinDetails(...filterLabels)}
      action={{ kind: 'secondary', label: 'Clear filters', onPress: onClear }}
    />
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="critical"
      title="Couldn’t load this"
      message={getErrorMessage(error)}
      action={{ kind: 'secondary', label: 'Try again', onPress: onRetry }}
    />
  );
}

export function OfflineState() {
  return (
    <EmptyState
      icon="wifi-off"
      color="textMuted"
      title="Not saved on this phone"
      message="This will load as soon as you’re back online."
    />
  );
}

/** noun names what the screen showed, such as "site". */
export function DeletedState({ noun }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="delete-outline"
      color="textMuted"
      title={`This ${noun} no longer exists`}
      message="It was deleted, or the link is out of date."
      action={{ kind: 'secondary', label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
