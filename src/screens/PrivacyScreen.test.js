import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../test/formActions';
import { PrivacyScreen } from './PrivacyScreen';

const Stack = createNativeStackNavigator();

test('Back opens the first screen of the stack when Privacy is the only route', async () => {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Privacy' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding">{() => <Text>First screen</Text>}</Stack.Screen>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await pressButton('Back');
  expect(await screen.findByText('First screen')).toBeOnTheScreen();
});
