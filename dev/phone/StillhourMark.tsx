export { default } from '../../src/components/Mark';
