import { account } from './account';
import { common } from './common';
import { navigate } from './navigate';
import { offline } from './offline';
import { position } from './position';
import { saved } from './saved';

export const en = { ...account, ...common, ...navigate, ...offline, ...position, ...saved };
