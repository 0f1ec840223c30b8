import { createContext, use, type ComponentType, type Context } from 'react';
import type { DatePickerProps } from '../../domain/interfaces/Device';
import type { MemberServices, Services } from '../../infrastructure/services/createServices';
import type { AccountSession } from '../store/accountSession';
import type { AppRuntime } from '../store/appRuntime';
import type { MemberSession } from '../store/memberSession';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const AccountContext = createContext<AccountSession | null>(null);
export const MemberContext = createContext<MemberSession | null>(null);
export const DatePickerContext = createContext<ComponentType<DatePickerProps> | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (!value) {
    throw new Error(`Component is outside its provider: context=${name}`);
  }
  return value;
}

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAccountSession(): AccountSession {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberContext, 'MemberContext');
}

export function useMemberServices(): MemberServices {
  return useMemberSession().services;
}

export function useDatePicker(): ComponentType<DatePickerProps> {
  return useRequiredContext(DatePickerContext, 'DatePickerContext');
}
