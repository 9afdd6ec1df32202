import { type Context, useContext } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`Missing context value: no ${providerName} provides one above this component`);
  }
  return value;
}
