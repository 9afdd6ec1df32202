import { useAdapters } from "@/contexts/AdaptersContext";

/** Returns a function that ends the session. It needs no connection. */
export function useSignOut(): () => void {
  const { backend, crashReporter } = useAdapters();

  return () => {
    backend.signOut().catch(crashReporter.reportError);
  };
}
