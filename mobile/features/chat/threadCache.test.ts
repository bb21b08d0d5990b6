import type { ChatMessage } from "@/api/generated/endpoints.schemas";

import { mergeMessages } from "./threadCache";

function createMessages(sequences: number[], threadId = "thread-1"): ChatMessage[] {
  const content = {
    msisdn: "",
    clientId: "",
    from: "user",
    text: "",
    transaction: null,
    sentAt: "",
  } as const;
  return sequences.map((sequence) => ({ ...content, id: String(sequence), threadId, sequence }));
}

it.each([
  ["an overlapping page", createMessages([4, 5]), [3, 4, 5]],
  ["an older page", createMessages([1, 2]), [1, 2, 3, 4]],
  ["a page after a gap", createMessages([7, 8]), [7, 8]],
  ["another thread's page", createMessages([1], "thread-2"), [1]],
])("keeps sequences consecutive when it merges %s", (_name, incoming, expectedSequences) => {
  const merged = mergeMessages(createMessages([3, 4]), incoming);

  expect(merged.map((message) => message.sequence)).toEqual(expectedSequences);
});
