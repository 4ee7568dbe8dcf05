import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { getWriteErrorMessage } from '@/domain/errorMessages';
import { useToast, type ShowToast } from '@/hooks/useToast';

declare module '@tanstack/react-query' {
    interface Register {
        /** Set handlesOwnError on a mutation whose screen shows the failure itself. */
        mutationMeta: { handlesOwnError?: boolean };
    }
}

function createQueryClient(showToast: ShowToast): QueryClient {
    const queryClient: QueryClient = new QueryClient({
        defaultOptions: {
            // SQLite changes only through mutations, so data stays fresh until one invalidates it.
            queries: { networkMode: 'always', retry: false, staleTime: Infinity },
            // Variables hold record text, so a finished mutation is not kept.
            mutations: { networkMode: 'always', retry: false, gcTime: 0 },
        },
        mutationCache: new MutationCache({
            // Not awaited: a screen that deletes its record leaves before the re-read reports it gone.
            onSuccess: () => void queryClient.invalidateQueries(),
            onError: (error, _variables, _context, mutation) => {
                if (!mutation.meta?.handlesOwnError) {
                    showToast(getWriteErrorMessage(error), { isError: true });
                }
            },
        }),
    });
    return queryClient;
}

export function DataProvider({ children }: { children: ReactNode }): ReactNode {
    const showToast = useToast();
    const [queryClient] = useState(() => createQueryClient(showToast));
    useEffect(() => () => queryClient.clear(), [queryClient]);
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
