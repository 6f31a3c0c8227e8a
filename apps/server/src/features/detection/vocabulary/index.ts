import type { Vocabulary } from '../roles';
import { arabic } from './arabic';
import { chinese } from './chinese';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { hindi } from './hindi';
import { indonesian } from './indonesian';
import { italian } from './italian';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';
import { turkish } from './turkish';
import { vietnamese } from './vietnamese';

export const VOCABULARIES: readonly Vocabulary[] = [
  arabic,
  chinese,
  english,
  french,
  german,
  hindi,
  indonesian,
  italian,
  polish,
  portuguese,
  russian,
  spanish,
  turkish,
  vietnamese,
];
