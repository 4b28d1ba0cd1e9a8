export function QueryProvider({children}) {
  return children;
}
