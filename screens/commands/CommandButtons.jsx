import { ACTIONS, listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { useNavigation } from '@react-navigation/native';
import { intersection } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { ACTION_ICONS } from '../../helpers/commands/labels';
import { describeRefusal } from '../../helpers/commands/refusals';
import { isSuggestedAction } from '../../helpers/commands/suggestedAction';
import { useCommandAvailability } from '../../hooks/commands/useCommandAvailability';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useCanOperate, useIsAdmin } from '../../hooks/useSession';
import { useSitePlant } from '../../hooks/useSiteData';

function RefusalCaption({ reason }) {
  const { icon, caption } = describeRefusal(reason);
  return (
    <Row gap="sm" justify="center">
      <Icon name={icon} color="textMuted" size={16} />
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {caption}
      </AppText>
    </Row>
  );
}

/** A button that the site would refuse stays enabled, because its screen explains the refusal. */
function ActionButtons({ site, asset, actions }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { plant } = useSitePlant(site.id);
  const { findRefusal } = useCommandAvailability(site, asset);
  const refusal = actions.map(findRefusal).find(Boolean);

  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        {actions.map((action) => (
          <Button
            key={action}
            isSmall
            kind={
              !findRefusal(action) && isSuggestedAction(action, asset, plant)
                ? 'primary'
                : 'secondary'
            }
            icon={isCompact ? undefined : ACTION_ICONS[action]}
            label={ACTIONS[action].shortLabel}
            isDisabled={refusal?.reason === 'phone_offline'}
            onPress={() =>
              navigation.navigate('RemoteCommand', { siteId: site.id, assetId: asset.id, action })
            }
            style={styles.button}
          />
        ))}
      </Row>
      {refusal ? <RefusalCaption reason={refusal.reason} /> : null}
    </Column>
  );
}

function NoCommandsHint({ asset }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const params = { siteId: asset.siteId, assetId: asset.id };
  return (
    <Column gap="xxs">
      <AppText variant="caption" color="textMuted" align="center">
        {isAdmin
          ? 'Remote commands are switched off.'
          : 'Remote commands are switched off. An Administrator can allow them.'}
      </AppText>
      {isAdmin ? (
        <TextButton
          label="Allow commands"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AssetEdit', params)}
        />
      ) : null}
    </Column>
  );
}

/** A button for each command that asset allows. Nothing for a member who cannot operate site. */
export function CommandButtons({ site, asset }) {
  const canOperate = useCanOperate(site);
  const supportedActions = listActionNames(asset.type);
  if (!canOperate || supportedActions.length === 0) return null;
  const actions = intersection(supportedActions, asset.commands);
  if (actions.length === 0) return <NoCommandsHint asset={asset} />;
  return <ActionButtons site={site} asset={asset} actions={actions} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  caption: { flexShrink: 1 },
});
