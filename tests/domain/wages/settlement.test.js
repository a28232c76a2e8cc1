import { createRandom } from "../../../dev/createRandom.js";
import { sumBy } from "../../../domain/collections.js";
import { findUncoveredRange, listPeriods } from "../../../domain/dateRange.js";
import { sumTotals } from "../../../domain/reports/totals.js";
import { calculatePayslip, isEmptyPayslip } from "../../../domain/wages/payslipDraft.js";
import { reversePayslip, settlePayslip } from "../../../domain/wages/settlement.js";
import { addEntry, EMPTY_WAGE_ACCOUNT } from "../../../domain/wages/wageAccount.js";

const WORK_RANGE = { firstDate: "2026-12-10", lastDate: "2027-01-20" };
const FINAL_RANGE = { firstDate: "2027-01-21", lastDate: "2027-01-21" };
const DATES = listPeriods(WORK_RANGE, "day");
const ITEMS = ["washing_kg", "ironing_kg"];
const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

/** Random work, corrections, rate changes, payments and voids for two people. */
class WageSimulation {
  tasks = [];
  idCount = 0;
  people = ["joko", "wati"].map((id) => ({
    id,
    account: EMPTY_WAGE_ACCOUNT,
    shiftDates: new Set(),
    payments: [],
    entriesIdr: 0,
  }));

  constructor(seed) {
    this.random = createRandom(seed);
  }

  run() {
    const actions = [
      this.addTask,
      this.addTask,
      this.clockIn,
      this.correctTask,
      this.correctShift,
      this.addRandomEntry,
      this.payRandomRange,
      this.voidLatestPayslip,
    ];
    for (const today of DATES) {
      this.today = today;
      for (let index = 0; index < 8; index += 1) {
        this.random.pickItem(actions).call(this, this.random.pickItem(this.people));
      }
    }
    this.people.forEach((person) => this.payRemainder(person));
  }

  createId() {
    this.idCount += 1;
    return `id-${this.idCount}`;
  }

  pickPastDate() {
    return this.random.pickItem(DATES.filter((date) => date <= this.today));
  }

  addTask(person) {
    this.tasks.push({
      person,
      date: this.today,
      item: this.random.pickItem(ITEMS),
      hundredths: this.random.nextInteger(1, 999),
    });
  }

  correctTask(person) {
    if (this.tasks.length === 0) return;
    const changes = this.random.pickItem([
      { person },
      { hundredths: this.random.nextInteger(1, 999) },
    ]);
    Object.assign(this.random.pickItem(this.tasks), changes);
  }

  clockIn(person) {
    person.shiftDates.add(this.today);
  }

  correctShift(person) {
    const date = this.pickPastDate();
    if (!person.shiftDates.delete(date)) person.shiftDates.add(date);
    person.account = {
      ...person.account,
      recheckDates: [...new Set([...person.account.recheckDates, date])],
    };
  }

  addRandomEntry(person) {
    const kind = this.random.pickItem(["advance", "bonus", "deduction"]);
    const amountIdr = this.random.nextInteger(1, 90000);
    person.account = addEntry(person.account, {
      id: this.createId(),
      kind,
      amountIdr,
      date: this.pickPastDate(),
    });
    person.entriesIdr += kind === "bonus" ? amountIdr : -amountIdr;
  }

  payRange(person, range) {
    const pieceRatesIdr = Object.fromEntries(
      ITEMS.map((item) => [item, this.random.nextInteger(1, 1500)]),
    );
    const base = { kind: "daily", amountIdr: this.random.nextInteger(1, 80000) };
    const ownTasks = this.tasks.filter((task) => task.person === person);
    const records = {
      staff: person,
      account: { ...person.account, base },
      range,
      today: this.today,
      pieceRatesIdr,
      workByDate: sumTotals(
        ownTasks.map(({ date, item, hundredths }) => ({ [date]: { [item]: hundredths } })),
      ),
      attendanceDates: [...person.shiftDates],
      inactiveRanges: [],
    };
    if (isEmptyPayslip(calculatePayslip(records))) return;

    const payslipId = this.createId();
    const { payslip, account } = settlePayslip(records, { payslipId, paid: {} });
    person.account = account;
    person.payments.push({ payslip: { ...payslip, id: payslipId }, base, pieceRatesIdr });
  }

  payRandomRange(person) {
    const firstDate = this.random.pickItem([this.today, this.pickPastDate()]);
    const lastDate = this.random.pickItem(DATES.filter((date) => date >= firstDate).slice(0, 7));
    const range = findUncoveredRange({ firstDate, lastDate }, person.account.periods);
    if (range) this.payRange(person, range);
  }

  voidLatestPayslip(person) {
    if (person.payments.length === 0 || this.random.nextBoolean(0.6)) return;
    person.account = reversePayslip(person.account, person.payments.pop().payslip);
  }

  payRemainder(person) {
    for (const firstDate of DATES) {
      const range = findUncoveredRange({ ...WORK_RANGE, firstDate }, person.account.periods);
      if (range) this.payRange(person, range);
    }
    this.payRange(person, FINAL_RANGE);
  }
}

/** Prices the final records of a payment's dates at that payment's rates. */
function calculateExpectedWage({ payslip, base, pieceRatesIdr }, tasks, shiftDates) {
  const isCovered = (date) => payslip.firstDate <= date && date <= payslip.lastDate;
  const pieceIdr = sumBy(ITEMS, (item) =>
    Math.round(
      (sumHundredths(
        tasks.filter(({ date }) => isCovered(date)),
        item,
      ) *
        pieceRatesIdr[item]) /
        100,
    ),
  );
  return pieceIdr + [...shiftDates].filter(isCovered).length * base.amountIdr;
}

function sumHundredths(records, item) {
  return sumBy(records, (record) => (record.item === item ? record.hundredths : 0));
}

test.each(SEEDS)("each day, task and entry is paid exactly once with seed %i", (seed) => {
  const simulation = new WageSimulation(seed);

  simulation.run();

  for (const person of simulation.people) {
    const tasks = simulation.tasks.filter((task) => task.person === person);
    const payslips = person.payments.map(({ payslip }) => payslip);
    const lines = payslips.flatMap((payslip) => [...payslip.lines, ...payslip.corrections]);
    const expectedWageIdr = sumBy(person.payments, (payment) =>
      calculateExpectedWage(payment, tasks, person.shiftDates),
    );

    expect(ITEMS.map((item) => sumHundredths(lines, item))).toEqual(
      ITEMS.map((item) => sumHundredths(tasks, item)),
    );
    expect(sumHundredths(lines, "attendance")).toBe(person.shiftDates.size * 100);
    expect(sumBy(payslips, ({ netIdr }) => netIdr) - payslips.at(-1).carryOverIdr).toBe(
      expectedWageIdr + person.entriesIdr,
    );
  }
});
