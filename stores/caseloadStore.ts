import { create } from 'zustand';
import type { ClientStatus } from '@/domain/client';

interface CaseloadState {
    searchText: string;
    statusFilter: ClientStatus;
}

export const useCaseloadStore = create<CaseloadState>(() => ({ searchText: '', statusFilter: 'active' }));

export function setSearchText(searchText: string): void {
    useCaseloadStore.setState({ searchText });
}

export function setStatusFilter(statusFilter: ClientStatus): void {
    useCaseloadStore.setState({ statusFilter });
}
