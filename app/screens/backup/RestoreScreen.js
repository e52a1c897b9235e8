export { default } from './OpenFileScreen'
