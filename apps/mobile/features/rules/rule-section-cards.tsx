import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { RuleSectionResponse } from "@/lib/api/types";

export function RuleSectionCards({ sections }: { sections: RuleSectionResponse[] }) {
  return sections.map((section, index) => (
    <Card key={section.id}>
      <Text variant="heading" role="heading">
        <Text variant="heading" color="accent-text">
          {index + 1}.{" "}
        </Text>
        {section.title}
      </Text>
      <Text selectable>{section.body}</Text>
    </Card>
  ));
}
