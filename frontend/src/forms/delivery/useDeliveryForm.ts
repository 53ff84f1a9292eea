import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { dayOf, formatNearDay } from "@milkshed/domain/time";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useDairy } from "@/hooks/useDairy";
import { useRuntime } from "@/hooks/useRuntime";
import { resolved } from "../resolved";
import {
  type DeliverySetting,
  type DeliveryText,
  readDelivery,
  readUnloadTime,
  readWeights,
  startingText,
} from "./deliveryText";

export interface DeliveryForm {
  /** `handleSubmit` gives the finished entry. */
  form: UseFormReturn<DeliveryText, unknown, DeliveryEntry>;
  text: DeliveryText;
  /** The net weight as it is typed, or null while it cannot be read. */
  netLbs: number | null;
  /** The day that the unload time falls on, such as "Yesterday". Undefined for today. */
  dayLabel: string | undefined;
}

/** `typed` is what an earlier visit left in the fields. */
export function useDeliveryForm(
  options: Omit<DeliverySetting, "timeZone" | "now">,
  typed?: Partial<DeliveryText>,
): DeliveryForm {
  const { timeZone } = useDairy();
  const { services } = useRuntime();
  const setting = (): DeliverySetting => ({
    ...options,
    timeZone,
    now: services.now(),
  });
  const [defaultValues] = useState(() => ({
    ...startingText(setting()),
    ...typed,
  }));
  const form = useForm<DeliveryText, unknown, DeliveryEntry>({
    defaultValues,
    resolver(values) {
      const { entry, errors } = readDelivery(values, setting());
      return resolved(entry, errors);
    },
  });
  const text = { ...defaultValues, ...useWatch({ control: form.control }) };
  const unloadedAt = readUnloadTime(text, setting());
  const today = dayOf(services.now(), timeZone);
  const unloadDay = unloadedAt ? dayOf(unloadedAt, timeZone) : today;

  return {
    form,
    text,
    netLbs: readWeights(text).weights?.scaleLbs ?? null,
    dayLabel: unloadDay === today ? undefined : formatNearDay(unloadDay, today),
  };
}
