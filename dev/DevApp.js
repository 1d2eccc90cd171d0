import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { DevMenu } from './menu/DevMenu';
import { PhoneFrame } from './PhoneFrame';

export function DevApp({ environment }) {
  return (
    <SafeAreaProvider>
      <PhoneFrame>
        <App adapters={environment.adapters}>
          <DevMenu environment={environment} />
        </App>
      </PhoneFrame>
    </SafeAreaProvider>
  );
}
