import { startMetro } from '../scripts/metro';

export default startMetro;
