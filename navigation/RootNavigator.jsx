import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { SheetHost } from '../components/sheets/SheetHost';
import { Toast } from '../components/states/Toast';
import { useMember, useSession } from '../hooks/useSession';
import { AlarmOverlay } from '../screens/alarms/AlarmOverlay';
import { UnlockGate } from '../screens/auth/UnlockGate';
import { keepTabsAtRoot, LINKING } from './linking';
import { ROUTES } from './routes';

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const Stack = createStackNavigator();

/** A route exists only for its audience, so a sign-out or a demotion closes the others. */
export function RootNavigator({ theme }) {
  const { status } = useSession();
  const member = useMember();
  const isMember = status === 'member';
  const audiences = isMember ? ['member', member.role] : [status];

  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <UnlockGate>
        <SheetHost>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
            UNSTABLE_router={keepTabsAtRoot}
          >
            {ROUTES.filter(({ audience }) => audiences.includes(audience)).map(
              ({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ),
            )}
          </Stack.Navigator>
        </SheetHost>
        {isMember ? <AlarmOverlay /> : null}
      </UnlockGate>
      <Toast />
    </NavigationContainer>
  );
}
