export default function ProNavigator() {
  return null;
}
