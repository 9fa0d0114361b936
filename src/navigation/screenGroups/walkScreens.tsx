import { RootStack } from '../rootStack';

export const walkScreens = <RootStack.Group>{null}</RootStack.Group>;
