import {create} from 'zustand';

export const useSidebarStore = create(() => ({isOpen: false}));

export function openSidebar(): void {
  useSidebarStore.setState({isOpen: true});
}

export function closeSidebar(): void {
  useSidebarStore.setState({isOpen: false});
}
