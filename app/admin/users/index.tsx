export { UserListScreen as default } from "@/screens/UserList/UserListScreen";
