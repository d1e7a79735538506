import { account } from './account';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { effects } from './effects';
import { errors } from './errors';
import { orders } from './orders';
import { products } from './products';
import { shipping } from './shipping';

export const ja = { account, catalog, chat, common, effects, errors, orders, products, shipping };
