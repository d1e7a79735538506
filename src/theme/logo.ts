export { createLogoSvg } from '@surimono/brand';
