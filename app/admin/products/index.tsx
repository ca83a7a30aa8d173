export { ProductListScreen as default } from "@/screens/ProductList/ProductListScreen";
