import { RootStack } from '../rootStack';

export const eventScreens = <RootStack.Group>{null}</RootStack.Group>;
