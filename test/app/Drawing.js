// Metro turns each .svg file into a component. Under Jest they are all an empty one.
export {default} from 'react-native-svg';
