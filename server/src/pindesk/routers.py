from pindesk.auth.pages_router import router as auth_pages_router
from pindesk.auth.password_router import router as auth_password_router
from pindesk.auth.registration_router import router as auth_registration_router
from pindesk.auth.router import router as auth_router
from pindesk.bookings.admin.router import router as bookings_admin_router
from pindesk.bookings.changes.router import router as bookings_changes_router
from pindesk.bookings.check_in.router import router as bookings_check_in_router
from pindesk.bookings.router import router as bookings_router
from pindesk.colleagues.router import router as colleagues_router
from pindesk.desk_preferences.router import router as desk_preferences_router
from pindesk.health import router as health_router
from pindesk.locations.admin_router import router as locations_admin_router
from pindesk.locations.closures_router import router as locations_closures_router
from pindesk.locations.router import router as locations_router
from pindesk.mail.admin_router import router as mail_admin_router
from pindesk.organization.admin_router import router as organization_admin_router
from pindesk.organization.router import router as organization_router
from pindesk.reports.router import router as reports_router
from pindesk.users.admin_router import router as users_admin_router
from pindesk.users.router import router as users_router

ROUTERS = [
    auth_pages_router,
    auth_password_router,
    auth_registration_router,
    auth_router,
    bookings_admin_router,
    bookings_changes_router,
    bookings_check_in_router,
    bookings_router,
    colleagues_router,
    desk_preferences_router,
    locations_admin_router,
    locations_closures_router,
    locations_router,
    mail_admin_router,
    organization_admin_router,
    organization_router,
    reports_router,
    users_admin_router,
    users_router,
    health_router,
]
