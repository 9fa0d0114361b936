import { RootStack } from '../rootStack';

export const routeScreens = <RootStack.Group>{null}</RootStack.Group>;
