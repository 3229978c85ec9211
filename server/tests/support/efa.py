"""Responses of the EFA departure service."""

EFA_PATH = "/efa/XML_DM_REQUEST"


def build_stop_event(planned="2026-06-01T10:00:00Z", *, line="RE1", product_class=13, **fields):
    return {
        "departureTimePlanned": planned,
        "transportation": {
            "disassembledName": line,
            "product": {"class": product_class},
            "destination": {"name": "Neustadt"},
        },
        **fields,
    }


def build_efa_response(*events):
    return {"systemMessages": [], "stopEvents": list(events)}
