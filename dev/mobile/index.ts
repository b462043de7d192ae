import { registerRootComponent } from 'expo';
import { PhoneRoot } from './src/phone/PhoneRoot';

registerRootComponent(PhoneRoot);
