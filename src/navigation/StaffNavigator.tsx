export default function StaffNavigator() {
  return null;
}
