import { bundleFunctions } from '@tabimikan/functions/scripts/bundle-functions';

void bundleFunctions();
