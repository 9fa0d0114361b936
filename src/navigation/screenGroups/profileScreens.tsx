import { RootStack } from '../rootStack';

export const profileScreens = <RootStack.Group>{null}</RootStack.Group>;
