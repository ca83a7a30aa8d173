"""The text of exported files."""

from vereda.models.user import Language

# Key: (English, Spanish).
LABELS = {
    # Titles
    "attendance": ("Attendance", "Asistencia"),
    "attendance_totals": ("Hours per person", "Horas por persona"),
    "visits": ("Visits", "Visitas"),
    "answers": ("Results", "Resultados"),
    # Values
    "yes": ("Yes", "Sí"),
    "no": ("No", "No"),
    "visited": ("Visited", "Visitada"),
    "unvisited": ("Unvisited", "No visitada"),
    "pending": ("Pending", "Pendiente"),
    "unplanned": ("Unplanned", "No planeada"),
    # Headers, keyed by the name of the query's column
    "date": ("Date", "Fecha"),
    "start_date": ("From", "Desde"),
    "end_date": ("To", "Hasta"),
    "user_code": ("Employee code", "Código de empleado"),
    "user_name": ("Person", "Persona"),
    "clock_in_at": ("Clock-in", "Entrada"),
    "clock_out_at": ("Clock-out", "Salida"),
    "worked_hours": ("Hours", "Horas"),
    "worked_seconds": ("Time in seconds", "Tiempo en segundos"),
    "auto_closed_hours": ("Of which auto-closed", "De ellas, con cierre automático"),
    "days_present": ("Days present", "Días con asistencia"),
    "days_late": ("Days late", "Días con retraso"),
    "days_absent": ("Days absent", "Días de ausencia"),
    "days_auto_closed": ("Days auto-closed", "Días con cierre automático"),
    "days_open": ("Days still open", "Días aún abiertos"),
    "open": ("Still open", "Aún abierto"),
    "auto_closed": ("Auto-closed", "Cierre automático"),
    "absent": ("Absent", "Ausente"),
    "late": ("Late", "Retraso"),
    "in_zone": ("In zone", "En zona"),
    "corrected": ("Corrected", "Corregido"),
    "clock_skewed": ("Wrong clock", "Reloj incorrecto"),
    "synced_late": ("Synced late", "Sincronizado tarde"),
    "location_mocked": ("Mock location", "Ubicación simulada"),
    "position_missing": ("No position", "Sin ubicación"),
    "store_code": ("Store code", "Código de tienda"),
    "store_name": ("Store", "Tienda"),
    "chain": ("Chain", "Cadena"),
    "seq": ("Stop", "Parada"),
    "outcome": ("Status", "Estado"),
    "reason": ("Reason", "Motivo"),
    "check_in_at": ("Check-in", "Llegada"),
    "check_out_at": ("Check-out", "Salida"),
    "distance_m": ("Distance (m)", "Distancia (m)"),
    "far": ("Far from the store", "Lejos de la tienda"),
    "far_reason": ("Reason for the distance", "Motivo de la distancia"),
    "created_at": ("Saved at", "Guardado el"),
    "version": ("Version", "Versión"),
}


def get_label(key: str, language: Language) -> str:
    english, spanish = LABELS[key]
    return spanish if language is Language.SPANISH else english
