import { getMediaUrl, type DriverSummary, type Expense, type Order } from '@kilopost/domain';
import { sql } from 'kysely';

// SQL expressions that build the API's records as JSON, so that one statement loads orders with
// all their children from one snapshot. They are constant text, which Kysely need not compile.

/** Formats a column as `Date.prototype.toISOString` does. */
function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const MEDIA_URL_PREFIX = getMediaUrl('');

const PHOTO = `json_build_object(
  'id', photos.id,
  'stopId', photos.stop_id,
  'expenseId', photos.expense_id,
  'category', photos.category,
  'caption', photos.caption,
  'lat', photos.lat,
  'lng', photos.lng,
  'takenAt', ${formatTimestamp('photos.taken_at')},
  'remoteUrl', '${MEDIA_URL_PREFIX}' || photos.id
)`;

const SIGNATURE = `json_build_object(
  'id', signatures.id,
  'stopId', signatures.stop_id,
  'recipientName', signatures.recipient_name,
  'quantity', signatures.quantity,
  'signedAt', ${formatTimestamp('signatures.signed_at')},
  'remoteUrl', '${MEDIA_URL_PREFIX}' || signatures.id
)`;

const CHECK_IN = `json_build_object(
  'id', check_ins.id,
  'stopId', check_ins.stop_id,
  'driverId', check_ins.driver_id,
  'lat', check_ins.lat,
  'lng', check_ins.lng,
  'accuracyM', check_ins.accuracy_m,
  'distanceM', check_ins.distance_m,
  'inRange', check_ins.in_range,
  'isMocked', check_ins.is_mocked,
  'note', check_ins.note,
  'deviceTime', ${formatTimestamp('check_ins.device_time')},
  'serverTime', ${formatTimestamp('check_ins.server_time')}
)`;

const STOP = `json_build_object(
  'id', stops.id,
  'legId', stops.leg_id,
  'seq', stops.seq,
  'type', stops.type,
  'name', stops.name,
  'address', stops.address,
  'contactRole', stops.contact_role,
  'lat', stops.lat,
  'lng', stops.lng,
  'radiusM', stops.radius_m,
  'minPhotos', stops.min_photos,
  'signatureRequired', stops.signature_required,
  'status', stops.status,
  'completedAt', ${formatTimestamp('stops.completed_at')},
  'checkIn', (select ${CHECK_IN} from check_ins where check_ins.stop_id = stops.id),
  'photos', array(
    select ${PHOTO} from photos where photos.stop_id = stops.id order by photos.insertion_index
  ),
  'signature', (select ${SIGNATURE} from signatures where signatures.stop_id = stops.id)
)`;

const LEG = `json_build_object(
  'id', legs.id,
  'orderId', legs.order_id,
  'seq', legs.seq,
  'status', legs.status,
  'startedAt', ${formatTimestamp('legs.started_at')},
  'completedAt', ${formatTimestamp('legs.completed_at')},
  'stops', array(select ${STOP} from stops where stops.leg_id = legs.id order by stops.seq)
)`;

const EXPENSE = `json_build_object(
  'id', expenses.id,
  'orderId', expenses.order_id,
  'driverId', expenses.driver_id,
  'type', expenses.type,
  'amount', expenses.amount,
  'note', expenses.note,
  'spentAt', ${formatTimestamp('expenses.spent_at')},
  'status', expenses.status,
  'reviewNote', expenses.review_note,
  'reviewerName', (select users.full_name from users where users.id = expenses.reviewed_by),
  'reviewedAt', ${formatTimestamp('expenses.reviewed_at')},
  'version', expenses.version,
  'receiptPhotoId', expenses.receipt_photo_id,
  'receipt', (select ${PHOTO} from photos where photos.expense_id = expenses.id)
)`;

const ORDER_DRIVER = `(
  select json_build_object(
    'id', users.id,
    'fullName', users.full_name,
    'vehiclePlate', users.vehicle_plate
  )
  from users where users.id = orders.driver_id
)`;

const ORDER = `json_build_object(
  'id', orders.id,
  'code', orders.code,
  'customerName', orders.customer_name,
  'cargoNote', orders.cargo_note,
  'plannedDate', orders.planned_date,
  'driverId', orders.driver_id,
  'driver', ${ORDER_DRIVER},
  'status', orders.status,
  'rejectReason', orders.reject_reason,
  'createdBy', orders.created_by,
  'createdAt', ${formatTimestamp('orders.created_at')},
  'updatedAt', ${formatTimestamp('orders.updated_at')},
  'version', orders.version,
  'legs', array(select ${LEG} from legs where legs.order_id = orders.id order by legs.seq),
  'expenses', array(
    select ${EXPENSE} from expenses
    where expenses.order_id = orders.id order by expenses.insertion_index
  )
)`;

/** For a query that selects from `orders`. */
export const orderJson = sql.raw<Order>(ORDER);

/** For a query that selects from `orders` that have a driver. */
export const orderDriverJson = sql.raw<DriverSummary>(ORDER_DRIVER);

/** For a query that selects from `expenses`. */
export const expenseJson = sql.raw<Expense>(EXPENSE);
