import type { ReactElement } from "react";

import { Column } from "@/components/Column";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { BillingPeriod } from "@/domain/models/plan";
import type { StorePlan } from "@/services/adapters/Billing";
import { playSelectionHaptic } from "@/services/haptics";

import { PlanOption } from "./PlanOption";

const MONTHS_PER_YEAR = 12;

const PERIOD_OPTIONS: { value: BillingPeriod; label: string }[] = [
  { value: "month", label: "Monthly" },
  { value: "year", label: "Yearly" },
];

interface PlanPickerProps {
  storePlans: StorePlan[];
  selectedPlan: StorePlan;
  onSelect: (storePlan: StorePlan) => void;
}

function calculateSavingPercent(storePlan: StorePlan, storePlans: StorePlan[]): number {
  const monthlyPlan = storePlans.find(({ tier, period }) => tier === storePlan.tier && period === "month");
  if (storePlan.period === "month" || monthlyPlan === undefined) {
    return 0;
  }
  return Math.floor(100 * (1 - storePlan.priceMinor / (MONTHS_PER_YEAR * monthlyPlan.priceMinor)));
}

export function PlanPicker({ storePlans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  function listPlans(period: BillingPeriod): StorePlan[] {
    return storePlans.filter((storePlan) => storePlan.period === period);
  }

  function selectPlan(storePlan: StorePlan): void {
    playSelectionHaptic();
    onSelect(storePlan);
  }

  function selectPeriod(period: BillingPeriod): void {
    const periodPlans = listPlans(period);
    selectPlan(periodPlans.find(({ tier }) => tier === selectedPlan.tier) ?? periodPlans[0] ?? selectedPlan);
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={PERIOD_OPTIONS.filter(({ value }) => listPlans(value).length > 0)}
        selectedValue={selectedPlan.period}
        onChange={selectPeriod}
      />
      <Column gap="md" role="radiogroup" aria-label="Plans">
        {listPlans(selectedPlan.period).map((storePlan) => (
          <PlanOption
            key={storePlan.id}
            storePlan={storePlan}
            savingPercent={calculateSavingPercent(storePlan, storePlans)}
            isSelected={storePlan.id === selectedPlan.id}
            onSelect={() => selectPlan(storePlan)}
          />
        ))}
      </Column>
    </Column>
  );
}
