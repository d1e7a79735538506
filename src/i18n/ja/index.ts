import { account } from './account';
import { browse } from './browse';
import { catalog } from './catalog';
import { chat } from './chat';
import { commerce } from './commerce';
import { common } from './common';
import { editor } from './editor';
import { effects } from './effects';
import { images } from './images';
import { output } from './output';
import { print } from './print';
import { text } from './text';

export const ja = {
  account,
  browse,
  catalog,
  chat,
  commerce,
  common,
  editor,
  effects,
  images,
  output,
  print,
  text,
};
