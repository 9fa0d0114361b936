import { RootStack } from '../rootStack';

export const communityScreens = <RootStack.Group>{null}</RootStack.Group>;
