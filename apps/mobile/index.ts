import { registerRootComponent } from 'expo';
import { ProductionRoot } from './src/bootstrap/ProductionRoot';

registerRootComponent(ProductionRoot);
