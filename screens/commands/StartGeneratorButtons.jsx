import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { ACTION_ICONS } from '../../helpers/commands/labels';
import { listStartableGenerators } from '../../helpers/commands/suggestedAction';
import { useCommandAvailability } from '../../hooks/commands/useCommandAvailability';

function StartGeneratorButton({ site, asset }) {
  const navigation = useNavigation();
  const { findRefusal } = useCommandAvailability(site, asset);
  if (findRefusal('start')) return null;
  const params = { siteId: site.id, assetId: asset.id, action: 'start' };
  return (
    <Button
      isSmall
      icon={ACTION_ICONS.start}
      label={`Start ${asset.name}`}
      onPress={() => navigation.navigate('RemoteCommand', params)}
    />
  );
}

/** A shortcut to Remote command for each stopped generator that the member can start now. */
export function StartGeneratorButtons({ site, plant }) {
  return listStartableGenerators(plant).map((asset) => (
    <StartGeneratorButton key={asset.id} site={site} asset={asset} />
  ));
}
