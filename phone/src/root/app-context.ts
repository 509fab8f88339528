import { createContext, useContext, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { TemporaryFileStore } from '../platform/ports';
import type { SyncEngine } from '../sync/engine-types';

/** Dates are calendar days (YYYY-MM-DD). */
export interface DatePickerProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  minimumDate: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

export interface UiPorts {
  /** Mounted inside a sheet while the user picks; unmounted after `onSelect` or `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Must accept `className`. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  temporaryFiles: TemporaryFileStore;
  reportError: (error: unknown) => void;
}

export interface AppServices {
  engine: SyncEngine;
  ports: UiPorts;
}

export const AppContext = createContext<AppServices | null>(null);

function useAppServices(): AppServices {
  const services = useContext(AppContext);
  if (!services) throw new Error('AppContext has no provider');
  return services;
}

export function useEngine(): SyncEngine {
  return useAppServices().engine;
}

export function usePorts(): UiPorts {
  return useAppServices().ports;
}
