import { COLLEGE_ARCH } from './collegeArch';

export const TSHIRT_COMPOSITIONS = [COLLEGE_ARCH];
