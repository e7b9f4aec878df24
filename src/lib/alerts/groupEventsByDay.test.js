import groupEventsByDay from "./groupEventsByDay";

it("splits events at local midnight, not at midnight UTC", () => {
  const events = [
    { sentAt: "2027-07-02T04:00:00Z" },
    { sentAt: "2027-07-02T03:59:00Z" },
    { sentAt: "2027-07-01T23:00:00Z" },
  ];

  expect(groupEventsByDay(events)).toEqual([
    { startMs: Date.parse("2027-07-02T04:00:00Z"), events: [events[0]] },
    { startMs: Date.parse("2027-07-01T04:00:00Z"), events: events.slice(1) },
  ]);
});
