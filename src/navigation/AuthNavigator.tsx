export default function AuthNavigator() {
  return null;
}
